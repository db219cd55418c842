const { TestEnvironment } = require('jest-environment-node');

let sqlite;

/** Loads sqlite-wasm outside Jest's module sandbox, which cannot evaluate it. */
module.exports = class SqliteEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    sqlite ??= import('@sqlite.org/sqlite-wasm').then(({ default: init }) => init());
    this.global.sqlite3 = await sqlite;
    this.global.self = this.global;
  }
};
