export const DISCLAIMER =
  'Tideover gives general guidance, not professional emergency advice. In an emergency, follow your local authorities.';
