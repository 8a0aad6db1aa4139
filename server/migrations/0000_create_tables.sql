CREATE TABLE "challenges" (
	"challenge" text PRIMARY KEY NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checkpoints" (
	"sequence" bigint PRIMARY KEY NOT NULL,
	"nonce" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "envelopes" (
	"sender_key" text NOT NULL,
	"kind" text NOT NULL,
	"id" uuid NOT NULL,
	"recipient_key" text NOT NULL,
	"inbox_key" text NOT NULL,
	"request_id" uuid,
	"ciphertext" text,
	"received_at" bigint NOT NULL,
	"sequence" bigint NOT NULL,
	CONSTRAINT "envelopes_sender_key_kind_id_pk" PRIMARY KEY("sender_key","kind","id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" text PRIMARY KEY NOT NULL,
	"token_digest" text NOT NULL,
	"created_at" bigint NOT NULL,
	"expires_at" bigint NOT NULL,
	"max_use_count" integer NOT NULL,
	"use_count" integer NOT NULL,
	"is_revoked" boolean NOT NULL,
	CONSTRAINT "invitations_token_digest_unique" UNIQUE("token_digest")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_key" text NOT NULL,
	"post_id" uuid NOT NULL,
	"digest" text NOT NULL,
	"content" "bytea" NOT NULL,
	"byte_length" integer NOT NULL,
	"expires_at" bigint,
	CONSTRAINT "media_post_digest_unique" UNIQUE("post_id","digest")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"public_key" text PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"status" text NOT NULL,
	"topic_ids" uuid[] NOT NULL,
	"joined_at" bigint NOT NULL,
	"sequence" bigint NOT NULL,
	CONSTRAINT "members_sequence_unique" UNIQUE("sequence")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"author_key" text NOT NULL,
	"parent_id" uuid,
	"revision" integer NOT NULL,
	"payload" text,
	"signature" text,
	"measured_at" bigint,
	"numeric_values" jsonb,
	"removed_by" text,
	"received_at" bigint NOT NULL,
	"created_sequence" bigint NOT NULL,
	"sequence" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sequence_counter" (
	"value" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_digest" text PRIMARY KEY NOT NULL,
	"member_key" text NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "write_counts" (
	"member_key" text NOT NULL,
	"expires_at" bigint NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "write_counts_member_key_expires_at_pk" PRIMARY KEY("member_key","expires_at")
);
--> statement-breakpoint
ALTER TABLE "envelopes" ADD CONSTRAINT "envelopes_sender_key_members_public_key_fk" FOREIGN KEY ("sender_key") REFERENCES "public"."members"("public_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "envelopes" ADD CONSTRAINT "envelopes_recipient_key_members_public_key_fk" FOREIGN KEY ("recipient_key") REFERENCES "public"."members"("public_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_key_members_public_key_fk" FOREIGN KEY ("owner_key") REFERENCES "public"."members"("public_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_author_key_members_public_key_fk" FOREIGN KEY ("author_key") REFERENCES "public"."members"("public_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "envelopes_inbox_index" ON "envelopes" USING btree ("inbox_key","sequence");--> statement-breakpoint
CREATE INDEX "media_owner_index" ON "media" USING btree ("owner_key");--> statement-breakpoint
CREATE INDEX "media_expiry_index" ON "media" USING btree ("expires_at") WHERE "media"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "records_catch_up_index" ON "records" USING btree ("kind","sequence");--> statement-breakpoint
CREATE INDEX "records_history_index" ON "records" USING btree ("kind","created_sequence") WHERE "records"."removed_by" is null;--> statement-breakpoint
CREATE INDEX "records_parent_history_index" ON "records" USING btree ("parent_id","kind","created_sequence") WHERE "records"."removed_by" is null;--> statement-breakpoint
CREATE INDEX "records_statistics_index" ON "records" USING btree ("parent_id","measured_at") WHERE "records"."measured_at" is not null;