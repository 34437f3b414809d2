/** With MAX_IMAGE_PIXEL_RATIO, these keep the shared image within 4,096 px a side. */
export const SHARE_IMAGE_WIDTH = 800;
export const SHARE_IMAGE_COLUMN_COUNT = 4;
/** 184 rows in all, so 90 days fit even if every day has both modes. */
export const SHARE_IMAGE_ROWS_PER_COLUMN = 46;

export const MAX_IMAGE_PIXEL_RATIO = 3;
