export const KEYBOARD = {
  keyboard: 'Piano keyboard',
  keyboardPosition: 'Keyboard position',
  keyLight: {
    right: 'right hand',
    left: 'left hand',
    rightNext: 'next for the right hand',
    leftNext: 'next for the left hand',
    wrong: 'wrong key',
  },
  zoomIn: 'Larger keys',
  zoomOut: 'Smaller keys',
};
