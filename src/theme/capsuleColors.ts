/** A capsule is paper on the night landscape, in light and dark mode alike. */
export const CAPSULE_COLORS = {
  envelope: '#F4F1DE',
  flap: '#EAE5CB',
  lining: '#D6CFA8',
  seal: '#B4564A',
  paper: '#FFFDF4',
  ink: '#2F2B22',
  fadedInk: '#6B6450',
};
