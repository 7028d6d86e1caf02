import type { FileSharer } from '@trade-service/mobile/src/services/file-transfer.ts';

export const browserFileSharer: FileSharer = {
  share: (uri, type) =>
    Promise.resolve(Object.assign(document.createElement('a'), { href: uri, download: `shared.${type}` }).click()),
};
