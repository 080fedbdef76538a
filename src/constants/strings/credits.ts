export const CREDITS = {
  title: 'Credits',
  entries: [
    {
      what: 'Piano',
      who: 'Salamander Grand Piano V3 by Alexander Holm, CC BY 3.0. Shortened, made mono, filtered and evened in level.',
    },
    {
      what: 'Engraving',
      who: 'Verovio by the RISM Digital Center, LGPL 3.0, with its Leipzig music font, SIL OFL 1.1.',
    },
    {
      what: 'Fonts',
      who: 'Zilla Slab by the Mozilla Foundation, IBM Plex Mono by IBM, Tinos by its project authors, Noto by Google and Adobe, and Nanum Myeongjo by NHN, all SIL OFL 1.1.',
    },
    { what: 'Icons', who: 'Material Design Icons by Pictogrammers, Apache 2.0.' },
    { what: 'Bluetooth', who: 'react-native-ble-manager by its authors, Apache 2.0.' },
    { what: 'Scores', who: "Each score's page names its source and licence." },
  ],
};
