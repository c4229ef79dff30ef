// The schema is part of the runtime version, so an update never reaches a build with another schema.
module.exports = {
  extraSources: [{ type: 'dir', filePath: 'src/db/migrations', reasons: ['databaseSchema'] }],
};
