CREATE TABLE `anchor_watches` (
	`id` integer PRIMARY KEY NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `boats` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`length_m` real,
	`engine` text NOT NULL,
	`hull_id` text NOT NULL,
	`fuel_capacity_l` real,
	`engine_hours` real,
	`is_demo` integer NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `boats_one_of_each_kind` ON `boats` (`is_demo`);--> statement-breakpoint
CREATE TABLE `maintenance_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`boat_id` text,
	`task` text NOT NULL,
	`done_on` text NOT NULL,
	`engine_hours` real,
	`cost` real,
	`next_due_on` text,
	`interval_hours` real,
	`is_due_cleared` integer NOT NULL,
	`reminder_id` text,
	`is_demo` integer NOT NULL,
	`search_text` text NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`boat_id`) REFERENCES `boats`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `maintenance_by_date` ON `maintenance_entries` (`done_on`,`id`);--> statement-breakpoint
CREATE TABLE `catches` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text,
	`waypoint_id` text,
	`species` text NOT NULL,
	`suggested_species` text NOT NULL,
	`photo_path` text,
	`length_m` real,
	`weight_kg` real,
	`is_released` integer NOT NULL,
	`lat` real,
	`lon` real,
	`caught_at_ms` integer NOT NULL,
	`local_hour` integer NOT NULL,
	`tide_station_id` text,
	`tide_height_m` real,
	`tide_trend` text,
	`is_tide_estimated` integer NOT NULL,
	`edited_parts` text NOT NULL,
	`is_demo` integer DEFAULT false NOT NULL,
	`search_text` text NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`waypoint_id`) REFERENCES `waypoints`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `catches_by_time` ON `catches` (`caught_at_ms`,`id`);--> statement-breakpoint
CREATE INDEX `catches_by_species` ON `catches` (`species`);--> statement-breakpoint
CREATE INDEX `catches_by_trip` ON `catches` (`trip_id`);--> statement-breakpoint
CREATE INDEX `catches_by_waypoint` ON `catches` (`waypoint_id`);--> statement-breakpoint
CREATE TABLE `checklist_categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`sort_order` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `checklist_items` (
	`id` text PRIMARY KEY NOT NULL,
	`category_id` text NOT NULL,
	`name` text NOT NULL,
	`is_done` integer NOT NULL,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `checklist_categories`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `favourite_stations` (
	`station_id` text PRIMARY KEY NOT NULL,
	`added_at_ms` integer NOT NULL,
	`is_demo` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tide_caches` (
	`station_id` text PRIMARY KEY NOT NULL,
	`fetched_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tide_predictions` (
	`station_id` text NOT NULL,
	`time_ms` integer NOT NULL,
	`height_m` real NOT NULL,
	`kind` text NOT NULL,
	FOREIGN KEY (`station_id`) REFERENCES `tide_caches`(`station_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `tide_predictions_by_station` ON `tide_predictions` (`station_id`,`time_ms`);--> statement-breakpoint
CREATE TABLE `tide_reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`station_id` text NOT NULL,
	`event_type` text NOT NULL,
	`lead_min` integer NOT NULL,
	`is_enabled` integer NOT NULL,
	`notification_ids` text DEFAULT '[]' NOT NULL,
	FOREIGN KEY (`station_id`) REFERENCES `favourite_stations`(`station_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tide_stations` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`state` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`time_zone` text NOT NULL,
	`is_subordinate` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `track_points` (
	`id` integer PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`segment_index` integer NOT NULL,
	`timestamp_ms` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracy_m` real NOT NULL,
	`speed_ms` real,
	`heading_deg` real,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `track_points_by_trip` ON `track_points` (`trip_id`,`timestamp_ms`);--> statement-breakpoint
CREATE TABLE `trip_routes` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`route` text NOT NULL,
	`interruption` text,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`boat_id` text,
	`name` text NOT NULL,
	`status` text NOT NULL,
	`started_at_ms` integer NOT NULL,
	`ended_at_ms` integer,
	`distance_m` real DEFAULT 0 NOT NULL,
	`duration_sec` integer DEFAULT 0 NOT NULL,
	`moving_sec` integer DEFAULT 0 NOT NULL,
	`max_speed_ms` real DEFAULT 0 NOT NULL,
	`is_demo` integer DEFAULT false NOT NULL,
	`search_text` text NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`thumbnail_route` text DEFAULT '[]' NOT NULL,
	`checkpoint` text,
	FOREIGN KEY (`boat_id`) REFERENCES `boats`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `trips_by_start` ON `trips` (`status`,`started_at_ms`,`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `trips_one_unfinished` ON `trips` ((status <> 'ended')) WHERE status <> 'ended';--> statement-breakpoint
CREATE TABLE `waypoints` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text,
	`category` text NOT NULL,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`created_at_ms` integer NOT NULL,
	`is_demo` integer DEFAULT false NOT NULL,
	`search_text` text NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `waypoints_by_creation` ON `waypoints` (`created_at_ms`,`id`);--> statement-breakpoint
CREATE INDEX `waypoints_by_position` ON `waypoints` (`lat`,`lon`);--> statement-breakpoint
CREATE INDEX `waypoints_by_trip` ON `waypoints` (`trip_id`);