/** MapView props that keep a framed route's start pin above the scale bar and the credit. */
export const FOOTER_CLEARANCE_PROPS = { padding: { bottom: 16 }, footerBottom: 0 };
