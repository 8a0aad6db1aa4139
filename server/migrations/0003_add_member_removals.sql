CREATE TABLE "member_removals" (
	"member_key" text PRIMARY KEY NOT NULL,
	"removed_at" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "member_removals" ADD CONSTRAINT "member_removals_member_key_members_public_key_fk" FOREIGN KEY ("member_key") REFERENCES "public"."members"("public_key") ON DELETE no action ON UPDATE no action;