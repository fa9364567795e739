#!/usr/bin/env node
import "./cli/requireNode.js";

// Loaded after the check, because an older Node cannot even parse the rest.
import("./cli/program.js");
