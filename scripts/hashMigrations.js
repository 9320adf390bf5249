const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const MIGRATIONS_DIRECTORY = path.join(__dirname, '..', 'drizzle');

/**
 * Babel inlines each migration into its importer, and Metro and Jest cache the
 * importer by its own text. Both add this hash to their cache keys.
 */
function hashMigrations() {
  const hash = createHash('sha1');
  for (const fileName of fs.readdirSync(MIGRATIONS_DIRECTORY).sort()) {
    if (fileName.endsWith('.sql')) {
      hash.update(fs.readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName)));
    }
  }
  return hash.digest('hex');
}

module.exports = { hashMigrations };
