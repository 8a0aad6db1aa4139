-- Version 1.0 kept counting withdrawn and replaced records. Count only the rows that are stored.
UPDATE "storage_usages" SET "byte_length" = least("byte_length", "stored"."total")
FROM (
	SELECT "key", sum(1024 + coalesce("length", 0)) AS "total"
	FROM (
		SELECT "author_key" AS "key", octet_length("payload") AS "length" FROM "records"
		UNION ALL
		SELECT "sender_key", octet_length("ciphertext") FROM "envelopes"
	) AS "contents"
	GROUP BY "key"
) AS "stored"
WHERE "member_key" = "stored"."key";
