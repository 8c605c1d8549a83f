// Stands in for style sheets, which only Metro reads.
