CREATE TABLE "uploads" (
	"owner_key" text NOT NULL,
	"id" uuid NOT NULL,
	"content" "bytea" NOT NULL,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "uploads_owner_key_id_pk" PRIMARY KEY("owner_key","id")
);
--> statement-breakpoint
ALTER TABLE "envelopes" ADD COLUMN "failure_code" text;--> statement-breakpoint
ALTER TABLE "envelopes" ADD COLUMN "settled_at" bigint;--> statement-breakpoint
CREATE INDEX "envelopes_undelivered_index" ON "envelopes" USING btree ("sequence") WHERE "envelopes"."ciphertext" is not null;