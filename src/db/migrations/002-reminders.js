export default `
  CREATE TABLE reminder_schedule (
    notification_id TEXT NOT NULL,
    item_id TEXT NOT NULL,
    offset_days INTEGER, -- null for a snooze
    fire_at INTEGER NOT NULL,
    day TEXT NOT NULL,
    due_on TEXT NOT NULL,
    item_date TEXT NOT NULL
  );
  CREATE INDEX reminder_schedule_by_notification ON reminder_schedule (notification_id);

  CREATE TABLE reminder_snoozes (
    item_id TEXT PRIMARY KEY,
    day TEXT NOT NULL,
    due_on TEXT NOT NULL,
    item_date TEXT NOT NULL
  );

  CREATE TABLE reminder_answers (notification_id TEXT PRIMARY KEY);
`;
