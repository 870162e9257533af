UPDATE conversations SET dismissed_sequence = 2;
