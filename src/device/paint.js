/** Resolves once what is being drawn has had its turn. A frame would never come in a hidden tab, hence a timer. */
export const afterPaint = () => new Promise((resolve) => setTimeout(resolve, 50));
