export const AVATAR_SIZE = 30;
export const BUBBLE_RADIUS = 18;

/** Extends a one-line control under a bubble to a full-size touch target. */
export const CAPTION_HIT_SLOP = { top: 10, bottom: 18, left: 12, right: 12 };
