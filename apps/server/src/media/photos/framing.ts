/** A small RGB copy of a picture, three bytes a pixel. */
export interface Sketch {
  data: Uint8Array;
  width: number;
  height: number;
}

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Where the subject is, as fractions of the picture's width and height. */
export interface Subject {
  top: number;
  centreX: number;
}

/** The share of a picture's detail that lies above the top of its subject. */
const DETAIL_ABOVE_SUBJECT = 0.035;
/** Detail counts for less in this top share of a picture, which is more often trees than horse. */
const BACKDROP = 0.16;
/** The share of a frame's height left clear above the subject. */
const HEADROOM = 0.13;

/**
 * Finds the subject from where the strong edges are, favouring the middle. Only edges that run down the picture
 * count: ears, faces and legs have them, and horizons, rails and roofs do not.
 */
export function findSubject({ data, width, height }: Sketch): Subject {
  const contrast = (at: number, other: number) =>
    [0, 1, 2].reduce((sum, channel) => sum + (data[at * 3 + channel]! - data[other * 3 + channel]!) ** 2, 0);

  const rows = new Float64Array(height);
  let total = 0;
  let moment = 0;
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const at = y * width + x;
      const upright = Math.max(0, contrast(at - 1, at + 1) - contrast(at - width, at + width));
      const detail = upright * Math.sin((Math.PI * (x + 0.5)) / width) ** 2 * Math.min(1, y / height / BACKDROP);
      rows[y]! += detail;
      total += detail;
      moment += (detail * (x + 0.5)) / width;
    }
  }
  if (total === 0) return { top: 0.25, centreX: 0.5 };

  let above = 0;
  const topRow = rows.findIndex((detail) => (above += detail) >= total * DETAIL_ABOVE_SUBJECT);
  return { top: topRow / height, centreX: moment / total };
}

const within = (value: number, most: number) => Math.round(Math.min(Math.max(value, 0), most));

/** The largest frame of a shape. It hangs from the top of the subject, since a horse can spare legs but not a head. */
export function frameAround(subject: Subject, picture: { width: number; height: number }, aspect: number): Frame {
  const width = Math.max(1, within(picture.height * aspect, picture.width));
  const height = Math.max(1, within(picture.width / aspect, picture.height));
  return {
    left: within(subject.centreX * picture.width - width / 2, picture.width - width),
    top: within(subject.top * picture.height - HEADROOM * height, picture.height - height),
    width,
    height,
  };
}
