/** The Wakeline mark as SVG paths: a boat arrow trailing its wake. */
export const brandMark = {
  size: 100,
  boatPath: 'M88 10 L81 52 L70 38 L52 36 Z',
  wakePath: 'M11 82 C21 92 29 84 33 74 C37 64 44 68 50 67 C57 66 60 57 63 50',
  wakeWidth: 7.5,
};
