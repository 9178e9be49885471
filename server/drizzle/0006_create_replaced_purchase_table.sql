CREATE TABLE "replaced_purchase" (
	"purchase_id" text PRIMARY KEY NOT NULL
);
