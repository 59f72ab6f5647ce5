-- A batch of events is read once by each server and deleted within a minute. Compressing the batches
-- took a tenth of PostgreSQL's time for a ping.
ALTER TABLE socket_io_attachments ALTER payload SET STORAGE EXTERNAL;
