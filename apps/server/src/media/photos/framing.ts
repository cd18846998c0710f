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
const DETAIL_ABOVE_SUBJECT = 0.04;
/** The share of a frame's height left clear above the subject. */
const HEADROOM = 0.1;

/**
 * Finds the subject from where the strong edges are, favouring the middle. Only edges that run down the picture
 * count: ears, faces and legs have them, and horizons, rails and roofs do not.
 */
export function findSubject({ data, width, height }: Sketch): Subject {
  const rows = new Float64Array(height);
  let total = 0;
  let moment = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 1; x < width; x++) {
      const at = (y * width + x) * 3;
      let contrast = 0;
      for (let channel = 0; channel < 3; channel++) contrast += (data[at + channel]! - data[at + channel - 3]!) ** 2;
      const detail = contrast * Math.sin((Math.PI * x) / width) ** 2;
      rows[y]! += detail;
      total += detail;
      moment += (detail * x) / width;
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
