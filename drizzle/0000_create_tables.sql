CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`normalized_name` text NOT NULL,
	`color` text NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "categories_name_length" CHECK(length(name) BETWEEN 1 AND 40)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `categories_normalized_name_unique` ON `categories` (`normalized_name`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text,
	`target` text NOT NULL,
	`title` text NOT NULL,
	`updated_at` text NOT NULL,
	`form_values` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `ideas` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`kind` text NOT NULL,
	`category_id` text,
	`status` text NOT NULL,
	`responsible_emails` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`excerpt` text NOT NULL,
	`search_text` text NOT NULL,
	`thumbnail` text,
	`body` text NOT NULL,
	`sketch` text,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "ideas_title_length" CHECK(length(title) BETWEEN 1 AND 120),
	CONSTRAINT "ideas_body_length" CHECK(length(body) BETWEEN 0 AND 20000),
	CONSTRAINT "ideas_kind" CHECK(kind IN ('note', 'sketch')),
	CONSTRAINT "ideas_status" CHECK(status IN ('idea', 'converted')),
	CONSTRAINT "ideas_sketch" CHECK((kind = 'sketch') = (sketch IS NOT NULL))
);
--> statement-breakpoint
CREATE INDEX `ideas_by_creation` ON `ideas` (`created_at`,`id`,`search_text`);--> statement-breakpoint
CREATE INDEX `ideas_by_category` ON `ideas` (`category_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `ideas_by_emails` ON `ideas` (`responsible_emails`) WHERE responsible_emails <> '[]';--> statement-breakpoint
CREATE TABLE `milestones` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`title` text NOT NULL,
	`start_date` text,
	`due_date` text,
	`position` integer NOT NULL,
	`responsible_emails` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "milestones_title_length" CHECK(length(title) BETWEEN 1 AND 120),
	CONSTRAINT "milestones_date_order" CHECK(due_date >= start_date)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `milestones_by_project` ON `milestones` (`project_id`,`id`);--> statement-breakpoint
CREATE INDEX `milestones_by_emails` ON `milestones` (`responsible_emails`) WHERE responsible_emails <> '[]';--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`idea_id` text,
	`start_date` text,
	`due_date` text,
	`status` text NOT NULL,
	`responsible_emails` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`description` text NOT NULL,
	`origin_snapshot` text,
	FOREIGN KEY (`idea_id`) REFERENCES `ideas`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "projects_title_length" CHECK(length(title) BETWEEN 1 AND 120),
	CONSTRAINT "projects_description_length" CHECK(length(description) BETWEEN 0 AND 20000),
	CONSTRAINT "projects_status" CHECK(status IN ('active', 'done', 'archived')),
	CONSTRAINT "projects_date_order" CHECK(due_date >= start_date),
	CONSTRAINT "projects_origin_snapshot" CHECK(idea_id IS NULL OR origin_snapshot IS NOT NULL)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `projects_idea_id_unique` ON `projects` (`idea_id`);--> statement-breakpoint
CREATE INDEX `projects_by_status` ON `projects` (`status`,`created_at`);--> statement-breakpoint
CREATE INDEX `projects_by_emails` ON `projects` (`responsible_emails`) WHERE responsible_emails <> '[]';--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`title` text NOT NULL,
	`start_date` text,
	`due_date` text,
	`position` integer NOT NULL,
	`responsible_emails` text NOT NULL,
	`updated_at` text NOT NULL,
	`milestone_id` text,
	`done` integer NOT NULL,
	`done_at` text,
	`notes` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`project_id`,`milestone_id`) REFERENCES `milestones`(`project_id`,`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "tasks_title_length" CHECK(length(title) BETWEEN 1 AND 200),
	CONSTRAINT "tasks_notes_length" CHECK(length(notes) BETWEEN 0 AND 5000),
	CONSTRAINT "tasks_done" CHECK(done = (done_at IS NOT NULL)),
	CONSTRAINT "tasks_date_order" CHECK(due_date >= start_date)
);
--> statement-breakpoint
CREATE INDEX `tasks_by_section` ON `tasks` (`project_id`,`milestone_id`,`position`);--> statement-breakpoint
CREATE INDEX `tasks_by_due_date` ON `tasks` (`project_id`,`done`,`due_date`);--> statement-breakpoint
CREATE INDEX `tasks_by_emails` ON `tasks` (`responsible_emails`) WHERE responsible_emails <> '[]';