import {prepareZXingModule} from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import {decodeFrame, decodePhoto} from './decoding';
import type {DecoderJob} from './decoderLink';

// Left to itself the library fetches its wasm from a CDN.
const ready = prepareZXingModule({overrides: {locateFile: () => wasmUrl}, fireImmediately: true});

self.onmessage = ({data: job, ports: [reply]}: MessageEvent<DecoderJob>) => {
  ready
    .then<unknown>(() =>
      job.kind === 'photo' ? decodePhoto(job.pixels) : decodeFrame(job.pixels, job.frameNumber),
    )
    .then(
      found => reply?.postMessage(found),
      () => reply?.postMessage(null),
    );
};
