/** One line of printable text. Control characters and those that reverse the text's direction become spaces. */
export const oneLine = (text: string) =>
  text
    .replace(/[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ')
    .trim()
    .normalize();
