/** The phone's disk, by address. A folder holds null. */
export const disk = new Map<string, Uint8Array | null>();

beforeEach(() => {
  disk.clear();
  for (const folder of ['file:///documents', 'file:///cache']) disk.set(folder, null);
});

export const FileMode = { ReadOnly: 'r', Truncate: 'wt' };
export const previewed = jest.fn();

class Item {
  readonly uri: string;

  constructor(...parts: (string | Item)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1)!;
  }

  get exists() {
    return disk.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`Nothing at ${this.uri}`);
    for (const uri of disk.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) disk.delete(uri);
  }

  protected put(content: Uint8Array | null) {
    if (!disk.has(this.uri.replace(/\/[^/]*$/, ''))) throw new Error(`No folder for ${this.uri}`);
    disk.set(this.uri, content);
  }
}

export class File extends Item {
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} exists`);
    this.put(new Uint8Array());
  }

  async write(bytes: Uint8Array) {
    this.put(Uint8Array.from(bytes));
  }

  async bytes() {
    return this.content();
  }

  async canPreview() {
    return this.exists;
  }

  async preview() {
    previewed(this.content());
  }

  open(mode: string) {
    this.content();
    if (mode === FileMode.Truncate) this.put(new Uint8Array());
    let isOpen = true;
    const handle = {
      offset: 0,
      close: () => void (isOpen = false),
      readBytes: async (length: number) =>
        this.content().slice(handle.offset, (handle.offset += length)),
      writeBytes: async (bytes: Uint8Array) => {
        if (!isOpen || mode === FileMode.ReadOnly)
          throw new Error('The handle is not open for writing.');
        this.put(Uint8Array.from(Buffer.concat([this.content(), bytes])));
      },
    };
    return handle;
  }

  private content() {
    const content = disk.get(this.uri);
    if (!content) throw new Error(`No file at ${this.uri}`);
    return content;
  }
}

export class Directory extends Item {
  static async pickDirectoryAsync() {
    disk.set('content://picked', null);
    return new Directory('content://picked');
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists`);
    this.put(null);
  }

  createFile(name: string) {
    const file = new File(this, name);
    file.create();
    return file;
  }

  list() {
    return [...disk.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};
