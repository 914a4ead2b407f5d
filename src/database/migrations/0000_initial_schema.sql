-- 0x45424852 is "EBHR". It identifies this app's databases and backups.
PRAGMA application_id = 1161971794;
--> statement-breakpoint
CREATE TABLE `device_events` (
	`name` text PRIMARY KEY NOT NULL,
	`local_date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `hr_samples` (
	`ride_key` integer NOT NULL,
	`t` integer NOT NULL,
	`bpm` integer NOT NULL,
	`state` integer NOT NULL,
	PRIMARY KEY(`ride_key`, `t`),
	FOREIGN KEY (`ride_key`) REFERENCES `rides`(`key`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `location_samples` (
	`ride_key` integer NOT NULL,
	`t` integer NOT NULL,
	`lat_e7` integer NOT NULL,
	`lon_e7` integer NOT NULL,
	`speed_cm_per_sec` integer,
	`accuracy_dm` integer NOT NULL,
	`altitude_dm` integer,
	PRIMARY KEY(`ride_key`, `t`),
	FOREIGN KEY (`ride_key`) REFERENCES `rides`(`key`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`birth_year` integer NOT NULL,
	`resting_hr` integer,
	`max_hr_override` integer,
	`takes_hr_medication` integer NOT NULL,
	`zone_method` text NOT NULL,
	`custom_zone_bands` text,
	`custom_zone_source` text,
	`target_zone` integer NOT NULL,
	`upper_limit_bpm` integer,
	`daily_goal_min` integer NOT NULL,
	`program_start` text,
	`repeated_weeks` text NOT NULL,
	`units` text NOT NULL,
	`audio_on` integer NOT NULL,
	`audio_mode` text NOT NULL,
	`repeat_sec` integer NOT NULL,
	`cue_frequency` text NOT NULL,
	`vibration_on` integer NOT NULL,
	`spoken_update_min` integer,
	`health_save_on` integer NOT NULL,
	`disclaimer_accepted` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rides` (
	`key` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`status` text NOT NULL,
	`started_at_ms` integer NOT NULL,
	`ended_at_ms` integer NOT NULL,
	`local_date` text NOT NULL,
	`utc_offset_min` integer NOT NULL,
	`pauses` text NOT NULL,
	`zone_bands` text NOT NULL,
	`target_zone_at_ride` integer NOT NULL,
	`daily_goal_min` integer NOT NULL,
	`sensor_kind` text NOT NULL,
	`moving_sec` integer NOT NULL,
	`distance_m` real,
	`avg_hr` integer,
	`max_hr` integer,
	`sec_in_zone` text NOT NULL,
	`sec_below_zones` integer NOT NULL,
	`sec_in_target` integer NOT NULL,
	`sec_low` integer NOT NULL,
	`sec_high` integer NOT NULL,
	`note` text,
	`health_sync_state` text NOT NULL,
	`health_sync_error` text,
	`health_sync_attempt_count` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `rides_id_unique` ON `rides` (`id`);--> statement-breakpoint
CREATE INDEX `rides_by_status_and_date` ON `rides` (`status`,`local_date`,`started_at_ms`,`id`);--> statement-breakpoint
CREATE INDEX `rides_by_health_sync_state` ON `rides` (`health_sync_state`);--> statement-breakpoint
CREATE TABLE `sensors` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`last_connected_at_ms` integer NOT NULL,
	`preferred` integer NOT NULL
);
