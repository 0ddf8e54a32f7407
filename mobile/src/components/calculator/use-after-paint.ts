export * from '@/hooks/use-after-paint';
