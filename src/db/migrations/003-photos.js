export default `
  CREATE TABLE waiting_photos (item_id TEXT PRIMARY KEY, bytes BLOB NOT NULL);
`;
