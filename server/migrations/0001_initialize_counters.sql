INSERT INTO "sequence_counter" ("value") VALUES (0);--> statement-breakpoint
-- Counting a write must not cost a disk flush, and a crash may reset the counts.
ALTER TABLE "write_counts" SET UNLOGGED;
