CREATE TABLE "deleted_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"role" text DEFAULT 'member' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "catalog_entries" (
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"content" jsonb NOT NULL,
	"released" jsonb,
	CONSTRAINT "catalog_entries_kind_id_pk" PRIMARY KEY("kind","id")
);
--> statement-breakpoint
CREATE TABLE "catalog_stamps" (
	"kind" text NOT NULL,
	"audience" text NOT NULL,
	"stamp" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "catalog_stamps_kind_audience_pk" PRIMARY KEY("kind","audience")
);
--> statement-breakpoint
CREATE TABLE "server_state" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"demo" boolean NOT NULL,
	CONSTRAINT "server_state_one_row" CHECK ("server_state"."only")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid,
	"content_type" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid NOT NULL,
	"subscription" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "entitlements_user_id_subscription_pk" PRIMARY KEY("user_id","subscription")
);
--> statement-breakpoint
CREATE TABLE "saved_replies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_messages" (
	"thread_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"id" uuid NOT NULL,
	"sender" text NOT NULL,
	"agent_id" uuid,
	"text" text NOT NULL,
	"attachment_url" text,
	"topic" text,
	"nearest" text[] DEFAULT '{}' NOT NULL,
	"asked_at" timestamp with time zone,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "support_messages_thread_id_seq_pk" PRIMARY KEY("thread_id","seq"),
	CONSTRAINT "support_messages_once" UNIQUE("thread_id","id")
);
--> statement-breakpoint
CREATE TABLE "support_presence" (
	"socket_id" uuid PRIMARY KEY NOT NULL,
	"agent_id" uuid NOT NULL,
	"thread_id" uuid,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"urgent" boolean DEFAULT false NOT NULL,
	"subject" text NOT NULL,
	"latest_text" text DEFAULT '' NOT NULL,
	"app_version" text,
	"agent_joined" boolean DEFAULT false NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"member_seen_seq" integer DEFAULT 0 NOT NULL,
	"agent_seen_seq" integer DEFAULT 0 NOT NULL,
	"unread" integer DEFAULT 0 NOT NULL,
	"waiting_since" timestamp with time zone,
	"mail_member_at" timestamp with time zone,
	"mail_agents_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "member_rows" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"date" text,
	"data" jsonb,
	"updated_at" bigint NOT NULL,
	"revision" integer NOT NULL,
	"device_id" text NOT NULL,
	"seq" bigint NOT NULL,
	CONSTRAINT "member_rows_user_id_kind_id_pk" PRIMARY KEY("user_id","kind","id")
);
--> statement-breakpoint
CREATE TABLE "row_counters" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_thread_id_support_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."support_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_presence" ADD CONSTRAINT "support_presence_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_threads" ADD CONSTRAINT "support_threads_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_rows" ADD CONSTRAINT "member_rows_user_id_row_counters_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."row_counters"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "row_counters" ADD CONSTRAINT "row_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "one_time_codes_by_email" ON "one_time_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "media_by_member" ON "media" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "support_messages_by_agent" ON "support_messages" USING btree ("agent_id") WHERE agent_id is not null;--> statement-breakpoint
CREATE INDEX "support_messages_waits" ON "support_messages" USING btree ("asked_at") WHERE asked_at is not null;--> statement-breakpoint
CREATE INDEX "support_messages_words" ON "support_messages" USING gin (to_tsvector('english', "text")) WHERE sender <> 'auto';--> statement-breakpoint
CREATE INDEX "support_threads_by_member" ON "support_threads" USING btree ("member_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "support_threads_by_status" ON "support_threads" USING btree ("status","updated_at","id");--> statement-breakpoint
CREATE INDEX "support_threads_by_update" ON "support_threads" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "support_threads_waiting" ON "support_threads" USING btree ("waiting_since","id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "support_threads_urgent" ON "support_threads" USING btree ("waiting_since","id") WHERE status = 'open' and urgent;--> statement-breakpoint
CREATE INDEX "support_threads_member_mail" ON "support_threads" USING btree ("mail_member_at") WHERE mail_member_at is not null;--> statement-breakpoint
CREATE INDEX "support_threads_agents_mail" ON "support_threads" USING btree ("mail_agents_at") WHERE mail_agents_at is not null;--> statement-breakpoint
CREATE INDEX "member_rows_by_seq" ON "member_rows" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "member_rows_by_date" ON "member_rows" USING btree ("user_id","kind","date");