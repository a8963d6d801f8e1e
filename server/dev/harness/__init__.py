"""What tests and benchmarks use to run the production entry on loopback and to observe it."""
