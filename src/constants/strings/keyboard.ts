export const KEYBOARD = {
  keyboard: 'Piano keyboard',
  keyboardPosition: 'Keyboard position',
  keyLight: {
    right: 'right hand',
    left: 'left hand',
    rightNext: 'next for the right hand',
    leftNext: 'next for the left hand',
    correct: 'correct',
    wrong: 'wrong key',
  },
  finger: (finger: number) => `Finger ${finger}`,
  zoomIn: 'Larger keys',
  zoomOut: 'Smaller keys',
};
