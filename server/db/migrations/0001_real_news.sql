CREATE TABLE "translation_reports" (
	"item_id" text NOT NULL,
	"reporter_id" text NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "translation_reports_item_id_reporter_id_pk" PRIMARY KEY("item_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "member_alerts" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"cause" text NOT NULL,
	"comment_id" text,
	"chat_message_id" text
);
--> statement-breakpoint
CREATE TABLE "model_state" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"state" text NOT NULL,
	"obstacle" text,
	"since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "archived_names" (
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"key" text NOT NULL,
	"name" text NOT NULL,
	"name_ko" text,
	CONSTRAINT "archived_names_kind_id_key_pk" PRIMARY KEY("kind","id","key")
);
--> statement-breakpoint
CREATE TABLE "arrivals" (
	"number" integer PRIMARY KEY NOT NULL,
	"item_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "developments" (
	"id" text PRIMARY KEY NOT NULL,
	"lead_item_id" text NOT NULL,
	"issue_id" text NOT NULL,
	"subject" text,
	"thread_id" text,
	"step" text,
	"facts" jsonb,
	"turn" integer DEFAULT 0 NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"weight" integer DEFAULT 0 NOT NULL,
	"stands_as" text NOT NULL,
	"late" boolean NOT NULL,
	"ends_lane" boolean NOT NULL,
	"lapses_at" timestamp (3) with time zone,
	"source_count" integer DEFAULT 0 NOT NULL,
	"first_item_id" text,
	"team_ids" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "list_sizes" (
	"list" text PRIMARY KEY NOT NULL,
	"size" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"list" text NOT NULL,
	"sort_at" timestamp (3) with time zone NOT NULL,
	"item_id" text NOT NULL,
	CONSTRAINT "listings_list_sort_at_item_id_pk" PRIMARY KEY("list","sort_at","item_id")
);
--> statement-breakpoint
CREATE TABLE "search_entries" (
	"item_id" text PRIMARY KEY NOT NULL,
	"sort_at" timestamp (3) with time zone NOT NULL,
	"words" text NOT NULL,
	"terms" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "won_rates" (
	"currency" text PRIMARY KEY NOT NULL,
	"won" double precision NOT NULL,
	"set_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "news_items" DROP CONSTRAINT "news_items_sourcePostId_unique";--> statement-breakpoint
ALTER TABLE "model_jobs" DROP CONSTRAINT "model_jobs_item_id_source_posts_id_fk";
--> statement-breakpoint
DROP INDEX "chat_messages_author_id_index";--> statement-breakpoint
DROP INDEX "comments_by_author";--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "comment_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "status" text DEFAULT 'visible' NOT NULL;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "draft_id" text;--> statement-breakpoint
ALTER TABLE "comments" ADD COLUMN "ref" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "chat_message_id" text;--> statement-breakpoint
ALTER TABLE "model_jobs" ADD COLUMN "any_age" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "model_jobs" ADD COLUMN "tried_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sentences" ADD COLUMN "remembered_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sightings" ADD COLUMN "posted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "source_posts" ADD COLUMN "superseded" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "source_posts" ADD COLUMN "via" jsonb;--> statement-breakpoint
ALTER TABLE "sources" ADD COLUMN "listing" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "sources" ADD COLUMN "interval_ms" integer DEFAULT 120000 NOT NULL;--> statement-breakpoint
ALTER TABLE "sources" ADD COLUMN "added" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sources" ADD COLUMN "paused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sources" ADD COLUMN "read_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sources" ADD COLUMN "planned_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD COLUMN "chat_message_id" text;--> statement-breakpoint
ALTER TABLE "clusters" ADD COLUMN "waiting_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "clusters" ADD COLUMN "newer_waiting" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "story_key" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "format" integer;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "released" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "corrected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "original_title" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "via" jsonb;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "gossip" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "happening" jsonb;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "retagged" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "development_id" text;--> statement-breakpoint
ALTER TABLE "polls" ADD COLUMN "cluster_id" text;--> statement-breakpoint
ALTER TABLE "polls" ADD COLUMN "news_item_id" text;--> statement-breakpoint
ALTER TABLE "translation_reports" ADD CONSTRAINT "translation_reports_item_id_news_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."news_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "translation_reports" ADD CONSTRAINT "translation_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_alerts" ADD CONSTRAINT "member_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_alerts" ADD CONSTRAINT "member_alerts_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_alerts" ADD CONSTRAINT "member_alerts_chat_message_id_chat_messages_id_fk" FOREIGN KEY ("chat_message_id") REFERENCES "public"."chat_messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "translation_reports_reporter_id_index" ON "translation_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "member_alerts_user_id_index" ON "member_alerts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "member_alerts_comment_id_index" ON "member_alerts" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "member_alerts_chat_message_id_index" ON "member_alerts" USING btree ("chat_message_id");--> statement-breakpoint
CREATE INDEX "names_by_key" ON "archived_names" USING btree ("key" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "developments_by_subject" ON "developments" USING btree ("subject") WHERE subject is not null;--> statement-breakpoint
CREATE INDEX "developments_by_thread" ON "developments" USING btree ("thread_id","turn") WHERE thread_id is not null;--> statement-breakpoint
CREATE INDEX "developments_by_issue" ON "developments" USING btree ("issue_id","at","id");--> statement-breakpoint
CREATE INDEX "developments_by_lead" ON "developments" USING btree ("lead_item_id");--> statement-breakpoint
CREATE INDEX "developments_by_time" ON "developments" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "listings_by_item" ON "listings" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "search_by_term" ON "search_entries" USING gin ("terms") WITH (fastupdate=off);--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_chat_message_id_chat_messages_id_fk" FOREIGN KEY ("chat_message_id") REFERENCES "public"."chat_messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "model_jobs" ADD CONSTRAINT "model_jobs_item_id_news_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."news_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_chat_message_id_chat_messages_id_fk" FOREIGN KEY ("chat_message_id") REFERENCES "public"."chat_messages"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "chat_by_author" ON "chat_messages" USING btree ("author_id","draft_id");--> statement-breakpoint
CREATE INDEX "chat_hidden" ON "chat_messages" USING btree ("match_id") WHERE status = 'hidden_by_mod';--> statement-breakpoint
CREATE UNIQUE INDEX "comments_by_author_and_ref" ON "comments" USING btree ("author_id","ref");--> statement-breakpoint
CREATE INDEX "comments_hidden" ON "comments" USING btree ("id") WHERE status = 'hidden_by_mod';--> statement-breakpoint
CREATE INDEX "jobs_untried" ON "model_jobs" USING btree ("lengthen","sort_at" DESC NULLS FIRST) WHERE not parked;--> statement-breakpoint
CREATE INDEX "sentences_by_age" ON "sentences" USING btree ("remembered_at");--> statement-breakpoint
CREATE INDEX "sightings_by_time" ON "sightings" USING btree ("source_id","posted_at");--> statement-breakpoint
CREATE INDEX "moderation_log_chat_message_id_index" ON "moderation_log" USING btree ("chat_message_id");--> statement-breakpoint
CREATE INDEX "news_by_development" ON "news_items" USING btree ("development_id");--> statement-breakpoint
CREATE INDEX "news_by_post" ON "news_items" USING btree ("source_post_id");--> statement-breakpoint
CREATE INDEX "news_being_rewritten" ON "news_items" USING btree ("id") WHERE status = 'pending' and published_at is not null;--> statement-breakpoint
CREATE INDEX "news_to_bring_forward" ON "news_items" USING btree ("sort_at") WHERE format is null;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_chatMessageId_reporterId_unique" UNIQUE("chat_message_id","reporter_id");