const ID_PATTERN = /^[0-9a-f]{32}$/;
const LINK_PATTERN = /\broute\/([0-9a-f]{32})\b/i;

export const isSharedRouteId = (text) => ID_PATTERN.test(text);

export const getSharedRoutePath = (id) => `sharedRoutes/${id}`;

/** A web page, so that the link is of use to someone who does not have the app. */
export const getWebLink = (webUrl, id) => `${webUrl}/route/${id}`;

export const getAppLink = (id) => `fellmark://route/${id}`;

/** The id in a web or app link, which may be part of a pasted message. Null if there is none. */
export const findLinkedRouteId = (text) => LINK_PATTERN.exec(text)?.[1].toLowerCase() ?? null;
