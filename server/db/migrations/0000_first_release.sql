CREATE TABLE "held_sanctions" (
	"identity_hash" text PRIMARY KEY NOT NULL,
	"suspended_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_unlinks" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"apple_grant" jsonb,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pending_unlinks_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_nonces" (
	"nonce" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"nickname" text,
	"nickname_key" text,
	"team_id" text,
	"suspended_until" timestamp (3) with time zone,
	"apple_grant" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_nicknameKey_unique" UNIQUE("nickname_key"),
	CONSTRAINT "users_provider_subject_unique" UNIQUE("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" text PRIMARY KEY NOT NULL,
	"match_id" text NOT NULL,
	"author_id" text,
	"body" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" text NOT NULL,
	"blocked_id" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" text PRIMARY KEY NOT NULL,
	"target_type" text NOT NULL,
	"target_id" text NOT NULL,
	"author_id" text NOT NULL,
	"body" text NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" text PRIMARY KEY NOT NULL,
	"comment_id" text NOT NULL,
	"reporter_id" text NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"state" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_commentId_reporterId_unique" UNIQUE("comment_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"subject" text NOT NULL,
	"team_id" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "announcements_subject_team_id_pk" PRIMARY KEY("subject","team_id")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"session_hash" text NOT NULL,
	"platform" text NOT NULL,
	"my_team_news" boolean NOT NULL,
	"match_start" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "added_names" (
	"name" text PRIMARY KEY NOT NULL,
	"name_ko" text NOT NULL,
	"short_ko" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "model_jobs" (
	"item_id" text PRIMARY KEY NOT NULL,
	"lengthen" boolean NOT NULL,
	"sort_at" timestamp (3) with time zone NOT NULL,
	"shown" jsonb NOT NULL,
	"parked" boolean DEFAULT false NOT NULL,
	"lease" text,
	"lease_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sentences" (
	"digest" text PRIMARY KEY NOT NULL,
	"korean" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sightings" (
	"link" text NOT NULL,
	"source_id" text NOT NULL,
	"guid" text,
	"words" text NOT NULL,
	"details" text NOT NULL,
	"post_id" text,
	"seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sightings_link_source_id_pk" PRIMARY KEY("link","source_id")
);
--> statement-breakpoint
CREATE TABLE "source_posts" (
	"id" text PRIMARY KEY NOT NULL,
	"source_id" text,
	"source_name" text NOT NULL,
	"source_kind" text DEFAULT 'outlet' NOT NULL,
	"authors" text[] DEFAULT '{}' NOT NULL,
	"guid" text,
	"original_url" text NOT NULL,
	"title" text,
	"original_text" text NOT NULL,
	"language" text NOT NULL,
	"image_url" text,
	"posted_at" timestamp (3) with time zone,
	"posted_date_only" boolean DEFAULT false NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"backlog" boolean DEFAULT false NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sources" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"images_allowed" boolean NOT NULL,
	"private_allowed" boolean NOT NULL,
	"moved_to" text,
	"etag" text,
	"last_modified" text,
	"next_poll_at" timestamp (3) with time zone,
	"lease_until" timestamp (3) with time zone,
	"polled_at" timestamp (3) with time zone,
	"succeeded_at" timestamp (3) with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"error" text,
	"post_count" integer
);
--> statement-breakpoint
CREATE TABLE "unknown_names" (
	"name" text PRIMARY KEY NOT NULL,
	"post_count" integer DEFAULT 0 NOT NULL,
	"latest_item_id" text NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fixture_calls" (
	"name" text PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"failing" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" text PRIMARY KEY NOT NULL,
	"external_id" text,
	"source" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"home_id" text NOT NULL,
	"away_id" text NOT NULL,
	"home_name" text NOT NULL,
	"away_name" text NOT NULL,
	"kickoff_at" timestamp (3) with time zone NOT NULL,
	"kickoff_date_only" boolean NOT NULL,
	"status" text NOT NULL,
	"minute" integer,
	"added_minute" integer,
	"pause" text,
	"home_score" integer,
	"away_score" integer,
	"live_until" timestamp (3) with time zone,
	"lineups" jsonb NOT NULL,
	"stats" jsonb NOT NULL,
	"events" jsonb NOT NULL,
	"complete" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_log" (
	"id" text PRIMARY KEY NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"moderator" text,
	"action" text NOT NULL,
	"member_id" text,
	"comment_id" text,
	"subject_id" text,
	"detail" text
);
--> statement-breakpoint
CREATE TABLE "moderator_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"moderator" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderators" (
	"name" text PRIMARY KEY NOT NULL,
	"password_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clusters" (
	"id" text PRIMARY KEY NOT NULL,
	"latest_item_id" text NOT NULL,
	"latest_at" timestamp (3) with time zone NOT NULL,
	"team_ids" text[] DEFAULT '{}' NOT NULL,
	"source_count" integer DEFAULT 0 NOT NULL,
	"item_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"reaction_count" integer DEFAULT 0 NOT NULL,
	"heat" double precision GENERATED ALWAYS AS (ln(greatest(source_count * 2 + comment_count * 0.1 + reaction_count * 0.05, 1)::float8) / ln(2::float8) + date_part('epoch', latest_at at time zone 'UTC') / 43200) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news_items" (
	"id" text PRIMARY KEY NOT NULL,
	"source_post_id" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"status_reason" text,
	"attempts" integer DEFAULT 0 NOT NULL,
	"sort_at" timestamp (3) with time zone NOT NULL,
	"published_at" timestamp (3) with time zone,
	"title_ko" text DEFAULT '' NOT NULL,
	"summary_ko" text DEFAULT '' NOT NULL,
	"detail_ko" text DEFAULT '' NOT NULL,
	"original_sentences" text[] DEFAULT '{}' NOT NULL,
	"engine" text DEFAULT 'writer' NOT NULL,
	"detail_engine" text DEFAULT 'writer' NOT NULL,
	"highlight" jsonb,
	"has_image" boolean DEFAULT false NOT NULL,
	"source_name" text NOT NULL,
	"source_key" text NOT NULL,
	"author_handle" text,
	"byline" jsonb NOT NULL,
	"poster_ids" text[] NOT NULL,
	"posted_at" timestamp (3) with time zone,
	"posted_date_only" boolean DEFAULT false NOT NULL,
	"original_url" text NOT NULL,
	"paywalled" boolean DEFAULT false NOT NULL,
	"category" text NOT NULL,
	"transfer_stage" text NOT NULL,
	"announced" boolean DEFAULT false NOT NULL,
	"here_we_go" boolean DEFAULT false NOT NULL,
	"team_ids" text[] NOT NULL,
	"club_ids" text[] NOT NULL,
	"people" text[] NOT NULL,
	"round_up" boolean DEFAULT false NOT NULL,
	"cluster_id" text,
	"like_count" integer DEFAULT 0 NOT NULL,
	"fire_count" integer DEFAULT 0 NOT NULL,
	"doubt_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "news_items_sourcePostId_unique" UNIQUE("source_post_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"posted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "poll_options" (
	"id" text PRIMARY KEY NOT NULL,
	"poll_id" text NOT NULL,
	"position" integer NOT NULL,
	"label" text NOT NULL,
	"votes" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "polls" (
	"id" text PRIMARY KEY NOT NULL,
	"question" text NOT NULL,
	"opens_at" timestamp (3) with time zone NOT NULL,
	"closes_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"user_id" text NOT NULL,
	"poll_id" text NOT NULL,
	"option_id" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "votes_user_id_poll_id_pk" PRIMARY KEY("user_id","poll_id")
);
--> statement-breakpoint
CREATE TABLE "reactions" (
	"user_id" text NOT NULL,
	"news_item_id" text NOT NULL,
	"kind" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reactions_user_id_news_item_id_kind_pk" PRIMARY KEY("user_id","news_item_id","kind")
);
--> statement-breakpoint
CREATE TABLE "constants" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"subject" text NOT NULL,
	"action" text NOT NULL,
	"hits" timestamp (3) with time zone[] NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rate_limits_subject_action_pk" PRIMARY KEY("subject","action")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_hash_sessions_token_hash_fk" FOREIGN KEY ("session_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "model_jobs" ADD CONSTRAINT "model_jobs_item_id_source_posts_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."source_posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderator_sessions" ADD CONSTRAINT "moderator_sessions_moderator_moderators_name_fk" FOREIGN KEY ("moderator") REFERENCES "public"."moderators"("name") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_items" ADD CONSTRAINT "news_items_source_post_id_source_posts_id_fk" FOREIGN KEY ("source_post_id") REFERENCES "public"."source_posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_items" ADD CONSTRAINT "news_items_cluster_id_clusters_id_fk" FOREIGN KEY ("cluster_id") REFERENCES "public"."clusters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "poll_options" ADD CONSTRAINT "poll_options_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_option_id_poll_options_id_fk" FOREIGN KEY ("option_id") REFERENCES "public"."poll_options"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_news_item_id_news_items_id_fk" FOREIGN KEY ("news_item_id") REFERENCES "public"."news_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "chat_messages_match_id_sent_at_id_index" ON "chat_messages" USING btree ("match_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "chat_messages_author_id_index" ON "chat_messages" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "comments_thread" ON "comments" USING btree ("target_type","target_id","created_at","id") WHERE status = 'visible';--> statement-breakpoint
CREATE INDEX "comments_by_author" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_by_state" ON "reports" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "device_tokens_user_id_index" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "device_tokens_session_hash_index" ON "device_tokens" USING btree ("session_hash");--> statement-breakpoint
CREATE INDEX "jobs_in_order" ON "model_jobs" USING btree ("lengthen","sort_at" DESC NULLS FIRST);--> statement-breakpoint
CREATE INDEX "sightings_by_guid" ON "sightings" USING btree ("guid");--> statement-breakpoint
CREATE INDEX "sightings_by_post" ON "sightings" USING btree ("post_id","seen_at");--> statement-breakpoint
CREATE INDEX "posts_by_source" ON "source_posts" USING btree ("source_id","posted_at");--> statement-breakpoint
CREATE INDEX "matches_kickoff_at_index" ON "matches" USING btree ("kickoff_at");--> statement-breakpoint
CREATE INDEX "moderation_log_member_id_index" ON "moderation_log" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "moderation_log_comment_id_index" ON "moderation_log" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "clusters_by_heat" ON "clusters" USING btree ("heat");--> statement-breakpoint
CREATE INDEX "news_feed" ON "news_items" USING btree ("status","sort_at","id");--> statement-breakpoint
CREATE INDEX "news_by_category" ON "news_items" USING btree ("category","status","sort_at","id");--> statement-breakpoint
CREATE INDEX "news_by_poster" ON "news_items" USING gin ("poster_ids");--> statement-breakpoint
CREATE INDEX "news_by_cluster" ON "news_items" USING btree ("cluster_id");--> statement-breakpoint
CREATE INDEX "poll_options_poll_id_index" ON "poll_options" USING btree ("poll_id");--> statement-breakpoint
CREATE INDEX "polls_opens_at_id_index" ON "polls" USING btree ("opens_at","id");