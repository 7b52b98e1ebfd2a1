export { wallpaperSchemaV1 as wallpaperRecordSchema } from '@/domain/formats/v1/records';
