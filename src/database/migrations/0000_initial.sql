CREATE TABLE `bag_items` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`bagId` integer NOT NULL,
	`name` text NOT NULL,
	`qty` integer NOT NULL,
	`packed` integer NOT NULL,
	`sort` integer NOT NULL,
	FOREIGN KEY (`bagId`) REFERENCES `go_bags`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `bag_items_bag_id` ON `bag_items` (`bagId`);--> statement-breakpoint
CREATE TABLE `contacts` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`relation` text NOT NULL,
	`phone` text NOT NULL,
	`sort` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `digest_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`enabled` integer NOT NULL,
	`email` text,
	`weekday` integer NOT NULL,
	`lastSentAt` text,
	`lastError` text,
	`lastPromptedOn` text
);
--> statement-breakpoint
CREATE TABLE `go_bags` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`template` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `household` (
	`id` integer PRIMARY KEY NOT NULL,
	`adults` integer NOT NULL,
	`children` integer NOT NULL,
	`pets` text NOT NULL,
	`region` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `medical_cards` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`person` text NOT NULL,
	`bloodType` text,
	`allergies` text NOT NULL,
	`medications` text NOT NULL,
	`conditions` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outages` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`startedAt` text NOT NULL,
	`endedAt` text,
	`fridgeOpenedCount` integer NOT NULL,
	`isFreezerFull` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `plan` (
	`id` integer PRIMARY KEY NOT NULL,
	`body` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `power_loads` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`watts` real NOT NULL,
	`hoursPerDay` real NOT NULL,
	`essential` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `power_sources` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`capacityWh` real NOT NULL,
	`chargePct` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` integer PRIMARY KEY NOT NULL,
	`unitSystem` text NOT NULL,
	`isWeeklyNudgeEnabled` integer NOT NULL,
	`isExpiryReminderEnabled` integer NOT NULL,
	`hasOfferedReminders` integer NOT NULL,
	`lastBackupAt` text,
	`shoppingGoalDays` integer NOT NULL,
	`acknowledgedMilestoneDays` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `queued_digest` (
	`id` integer PRIMARY KEY NOT NULL,
	`recipient` text NOT NULL,
	`body` text NOT NULL,
	`idempotencyKey` text NOT NULL,
	`attemptCount` integer NOT NULL,
	`queuedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminder_log` (
	`id` integer PRIMARY KEY NOT NULL,
	`delivered` text NOT NULL,
	`scheduled` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `routes` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`steps` text NOT NULL,
	`meetingPoint` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `supply_items` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`quantity` real NOT NULL,
	`unit` text NOT NULL,
	`litersPerUnit` real,
	`kcalPerUnit` real,
	`expiresOn` text,
	`targetQty` real,
	`hasCustomTarget` integer NOT NULL,
	`fromPack` integer NOT NULL,
	`catalogKey` text,
	`dailyUse` real,
	`storageLocation` text,
	`note` text,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vault_notes` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`cipherBody` blob NOT NULL,
	`iv` blob NOT NULL,
	`updatedAt` text NOT NULL
);
