/** The logo on a 108 × 108 grid: a half sun above three lines of water. */
export const logo = {
  viewBox: '22 26 64 56',
  sunPath: 'M36 48a18 18 0 0 1 36 0z',
  sunColor: '#E9A07F',
  waterPath: 'M27 56q6.75 -4 13.5 0t13.5 0t13.5 0t13.5 0M36 67h36M46 77h16',
  waterStrokeWidth: 5,
};
