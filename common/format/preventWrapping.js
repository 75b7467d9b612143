/** Keeps a figure and its units on one line. A falsy `text` is returned unchanged. */
export const preventWrapping = (text) => text && text.replace(/ /g, '\u00a0');
