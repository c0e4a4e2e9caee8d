export const CONTAINER_NAME = 'META-INF/container.xml';

/** The prefix of the metadata properties from which the app restores. */
export const METADATA_PREFIX = 'pregcal';

/** The paths below are relative to the package document. */
export const PHOTO_DIRECTORY = 'photos/';
export const STYLESHEET_PATH = 'book.css';
export const COVER_IMAGE_PATH = 'cover.jpg';
export const FONT_PATH = 'heading.ttf';
