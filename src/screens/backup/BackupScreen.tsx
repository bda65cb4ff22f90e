export { BackupForm as default } from '@/components/backup/BackupForm';
