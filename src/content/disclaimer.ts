export const DISCLAIMER =
  'This is a self-guided wellness tool. It is not therapy, medical advice or an emergency service. In a crisis, call your local emergency number or a crisis line.';
