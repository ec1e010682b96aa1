/** A signature is dark ink on white in both themes, as it is in the PDF. */
export const PAPER = {
  background: "#FFFFFF",
  ink: "#1C1917",
  hint: "#67615D",
  border: "#A8A29E",
  baseline: "#D6D3D1",
} as const;
