export default `
  -- One row of JSON: the profile, the cursor's key, the clock offset and so on.
  CREATE TABLE store_state (body TEXT NOT NULL);
  INSERT INTO store_state VALUES ('{}');

  -- The server's version of each record. A key is "type:id".
  CREATE TABLE server_versions (key TEXT PRIMARY KEY, body TEXT NOT NULL);

  -- Changes that the server has not answered. A change's id is its prefix and its row number.
  CREATE TABLE queue (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    prefix TEXT NOT NULL,
    type TEXT NOT NULL,
    key TEXT NOT NULL,
    base INTEGER,
    body TEXT NOT NULL
  );
  CREATE INDEX queue_by_record ON queue (key);

  CREATE TABLE refused (id TEXT PRIMARY KEY, code TEXT NOT NULL, item TEXT NOT NULL);

  CREATE TABLE activity (
    id TEXT PRIMARY KEY,
    item_id TEXT NOT NULL,
    space_id TEXT NOT NULL,
    user_id TEXT NOT NULL,
    action TEXT NOT NULL,
    at INTEGER NOT NULL,
    day TEXT NOT NULL,
    undoes TEXT,
    overwritten TEXT
  );
  CREATE INDEX activity_by_item ON activity (item_id);
  CREATE INDEX activity_by_time ON activity (at);
  CREATE INDEX activity_by_person ON activity (user_id, day);
`;
