// Stand-ins for the native modules behind charting.
