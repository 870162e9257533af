import type {
  FileDirectory,
  FileLocation,
  FileStore,
  Network,
  UploadRequest,
} from '@all-one/client';

function getUri({ directory, name }: FileLocation) {
  return `file:///${directory}/${name}`;
}

export class FakeFileStore implements FileStore {
  readonly contentByUri = new Map<string, Uint8Array<ArrayBuffer>>();

  constructor(private readonly network: Network) {}

  async copyFile(sourceUri: string, destination: FileLocation) {
    const content = this.contentByUri.get(sourceUri);
    if (!content) throw new Error(`No file exists at sourceUri=${sourceUri}`);
    await this.writeFile(destination, content);
  }

  async writeFile(destination: FileLocation, bytes: Uint8Array<ArrayBuffer>) {
    this.contentByUri.set(getUri(destination), bytes);
  }

  async uploadFile(source: FileLocation, { url, headers, signal, onProgress }: UploadRequest) {
    onProgress(0.5);
    const body = this.contentByUri.get(getUri(source));
    const response = await this.network.fetch(url, { method: 'POST', headers, signal, body });
    return { status: response.status, body: await response.text() };
  }

  async findFileUri(location: FileLocation) {
    return this.contentByUri.has(getUri(location)) ? getUri(location) : null;
  }

  async listFileNames(directory: FileDirectory) {
    const prefix = getUri({ directory, name: '' });
    const uris = [...this.contentByUri.keys()].filter((uri) => uri.startsWith(prefix));
    return uris.map((uri) => uri.slice(prefix.length));
  }

  async deleteFile(location: FileLocation) {
    this.contentByUri.delete(getUri(location));
  }
}
