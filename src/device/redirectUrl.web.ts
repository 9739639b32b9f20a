/** The root is the one address that every static server can serve. */
export const redirectUrl = `${window.location.origin}/`;
