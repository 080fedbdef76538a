/** In whole percent. */
export const accuracy = ({ correct, questions }: { correct: number; questions: number }) =>
  Math.round((100 * correct) / questions);
