import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const CLIPS = join(__dirname, '../../server/demo-clips');

/** Stand-ins for the picker, the compressors and the uploader. Files are real, and go to the real server. */
export const camera = {
  granted: true,
  /** What the next pick gives. */
  picks: [],
  /** What the app asked of the system, in order. */
  log: [],
  loseNextReply: false,
  reset: () => Object.assign(camera, { granted: true, picks: [], log: [], loseNextReply: false }),
};

export const aPhoto = (facts = {}) => ({ uri: 'file:///IMG_1.heic', fileSize: 3_000_000, ...facts });
export const aVideo = (milliseconds) => ({ uri: 'file:///IMG_2.mov', duration: milliseconds });

const permission = async () => ({ granted: camera.granted });
const launch = (source) => async () => (camera.log.push(source), { assets: camera.picks });

export const imagePicker = {
  requestCameraPermissionsAsync: permission,
  requestMediaLibraryPermissionsAsync: permission,
  launchCameraAsync: launch('camera'),
  launchImageLibraryAsync: launch('library'),
};

const image = { width: 3024, height: 4032, release() {}, saveAsync: async () => ({ uri: 'file:///small.jpg' }) };
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({ renderAsync: async () => image, resize: (size) => camera.log.push(size), release() {} }),
  },
};

export const compressor = { Video: { compress: async () => 'file:///small.mp4' } };

export const fileSystem = {
  UploadType: { MULTIPART: 1 },
  File: class {
    constructor(uri) {
      this.uri = uri;
    }

    async upload(url, { httpMethod, headers, fieldName, parameters, onProgress }) {
      const { fetch, FormData, Blob, plainPhoto } = globalThis.outside;
      camera.log.push(this.uri);
      const bytes = this.uri.endsWith('.mp4') ? readFileSync(join(CLIPS, readdirSync(CLIPS)[0])) : await plainPhoto();
      const body = new FormData();
      for (const [name, value] of Object.entries(parameters)) body.append(name, value);
      body.append(fieldName, new Blob([bytes]), 'upload');
      onProgress({ bytesSent: 1, totalBytes: 2 });
      const response = await fetch(url, { method: httpMethod, headers, body });
      if (camera.loseNextReply) {
        camera.loseNextReply = false;
        throw new Error('The network connection was lost.');
      }
      return { status: response.status, body: await response.text() };
    }
  },
};
