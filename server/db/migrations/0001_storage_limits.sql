ALTER TABLE "media" ADD COLUMN "expires_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "row_counters" ADD COLUMN "bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "media_unused" ON "media" USING btree ("expires_at") WHERE expires_at is not null;--> statement-breakpoint
UPDATE media SET expires_at = now() + interval '30 days'
WHERE member_id IS NOT NULL
  AND NOT EXISTS (SELECT FROM support_messages WHERE lower(attachment_url) = '/api/media/' || media.id);--> statement-breakpoint
-- 300 bytes stand for a row's other columns and its index entries.
CREATE FUNCTION member_row_bytes(id text, data jsonb) RETURNS integer LANGUAGE sql IMMUTABLE
AS 'SELECT 300 + octet_length(id) + coalesce(octet_length(data::text), 0)';--> statement-breakpoint
CREATE FUNCTION count_member_row_bytes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE row_counters SET bytes = bytes + growth
    FROM (SELECT user_id, sum(member_row_bytes(id, data)) AS growth FROM written GROUP BY user_id) grown
    WHERE row_counters.user_id = grown.user_id;
  ELSE
    UPDATE row_counters SET bytes = bytes + growth
    FROM (
      SELECT user_id, sum(size) AS growth FROM (
        SELECT user_id, member_row_bytes(id, data) AS size FROM written
        UNION ALL SELECT user_id, -member_row_bytes(id, data) FROM replaced) sizes
      GROUP BY user_id) grown
    WHERE row_counters.user_id = grown.user_id AND growth <> 0;
  END IF;
  RETURN NULL;
END $$;--> statement-breakpoint
-- A row is only ever removed with its counter, so deletes need no trigger.
CREATE TRIGGER count_added_rows AFTER INSERT ON member_rows
REFERENCING NEW TABLE AS written
FOR EACH STATEMENT EXECUTE FUNCTION count_member_row_bytes();--> statement-breakpoint
CREATE TRIGGER count_changed_rows AFTER UPDATE ON member_rows
REFERENCING NEW TABLE AS written OLD TABLE AS replaced
FOR EACH STATEMENT EXECUTE FUNCTION count_member_row_bytes();--> statement-breakpoint
UPDATE row_counters SET bytes = held
FROM (SELECT user_id, sum(member_row_bytes(id, data)) AS held FROM member_rows GROUP BY user_id) stored
WHERE row_counters.user_id = stored.user_id;
