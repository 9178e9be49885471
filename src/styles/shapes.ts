/** SVG paths of the brand's shapes, shared by badges, illustrations and the map's pin images. */

/** A map pin in a 24×30 box. Its head is centered on (12, 12). */
export const PIN_PATH = 'M12 29C8.6 24.9 1 19 1 12a11 11 0 0 1 22 0c0 7-7.6 12.9-11 17Z';

/** A four-point star in a 24×24 box. */
export const STAR_PATH =
  'M12 0C13.3 7.6 16.4 10.7 24 12 16.4 13.3 13.3 16.4 12 24 10.7 16.4 7.6 13.3 0 12 7.6 10.7 10.7 7.6 12 0Z';

/** Fits the star into the head of the pin. */
export const PIN_STAR_TRANSFORM = 'translate(5.4 5.4) scale(0.55)';
