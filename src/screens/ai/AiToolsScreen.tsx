export { ToolGrid as default } from '@/components/ai/ToolGrid';
