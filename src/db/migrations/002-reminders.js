export default `
  CREATE TABLE reminder_schedule (
    item_id TEXT NOT NULL,
    offset_days INTEGER NOT NULL,
    fire_at INTEGER NOT NULL,
    notification_id TEXT,
    PRIMARY KEY (item_id, offset_days, fire_at)
  ) WITHOUT ROWID;
`;
