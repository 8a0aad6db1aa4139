CREATE TABLE "storage_usages" (
	"member_key" text PRIMARY KEY NOT NULL,
	"byte_length" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "storage_usages" ADD CONSTRAINT "storage_usages_member_key_members_public_key_fk" FOREIGN KEY ("member_key") REFERENCES "public"."members"("public_key") ON DELETE no action ON UPDATE no action;