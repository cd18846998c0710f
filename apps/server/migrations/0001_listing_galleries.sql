ALTER TABLE "listings" ADD COLUMN "photo_keys" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "videos" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
UPDATE "listings" SET "photo_keys" = "held"."photo_keys", "videos" = "held"."videos"
FROM (
	SELECT
		"listing_id",
		coalesce(string_agg("key", ' ' ORDER BY "position", "arrival") FILTER (WHERE "kind" = 'photo'), '') AS "photo_keys",
		coalesce(jsonb_agg(jsonb_build_object(
			'id', "id", 'kind', "kind", 'key', "key", 'thumbhash', "thumbhash", 'videoFile', "video_file",
			'position', "position", 'width', "width", 'height', "height", 'durationSec', "duration_sec"
		) ORDER BY "position", "arrival") FILTER (WHERE "kind" = 'video'), '[]') AS "videos"
	FROM "media"
	GROUP BY "listing_id"
) AS "held"
WHERE "held"."listing_id" = "listings"."id";
